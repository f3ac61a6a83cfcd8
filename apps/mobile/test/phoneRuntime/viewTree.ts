import assert from 'node:assert/strict';

import { createNativeObject, WINDOW_METRICS } from './nativeModules';

function findNode(nodes, predicate) {
  for (const node of nodes) {
    const match = predicate(node.props) ? node : findNode(node.children, predicate);
    if (match) return match;
  }
  return undefined;
}

function createLabelMatcher(label) {
  return ({ accessibilityLabel, text }) => (accessibilityLabel ?? text) === label;
}

function cloneNode(node, children, props) {
  return { ...node, children, props: props ? { ...node.props, ...props } : node.props };
}

/** Stands in for Fabric: it holds the views that React commits, and computes no layout. */
export function createViewTree() {
  let rootNodes = [];
  let dispatchEvent;
  let eventPriority = 'default';
  let changeCount = 0;
  let handleCommit = () => {};

  const uiManager = createNativeObject({
    registerEventHandler: (handler) => (dispatchEvent = handler),
    unstable_DiscreteEventPriority: 'discrete',
    unstable_ContinuousEventPriority: 'continuous',
    unstable_IdleEventPriority: 'idle',
    unstable_getCurrentEventPriority: () => eventPriority,
    createNode(tag, name, _rootTag, props, fiber) {
      if (name === 'RNCSafeAreaProvider')
        setImmediate(() => dispatchEvent(fiber, 'topInsetsChange', WINDOW_METRICS));
      return { tag, props: props ?? {}, fiber, children: [] };
    },
    cloneNodeWithNewChildren: (node) => cloneNode(node, []),
    cloneNodeWithNewProps: (node, props) => cloneNode(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (nodes, child) => nodes.push(child),
    completeRoot(_rootTag, nodes) {
      rootNodes = nodes;
      handleCommit();
    },
  });

  function findByLabel(label) {
    const node = findNode(rootNodes, createLabelMatcher(label));
    assert.ok(node, `No view has the label "${label}".`);
    return node;
  }

  /** Resolves at the next commit that has a matching view. */
  function waitForView(predicate) {
    return new Promise((resolve) => {
      handleCommit = () => {
        if (!findNode(rootNodes, predicate)) return;
        handleCommit = () => {};
        resolve();
      };
    });
  }

  function dispatchInputEvent({ fiber }, type, payload) {
    eventPriority = 'discrete';
    dispatchEvent(fiber, type, payload);
    eventPriority = 'default';
  }

  function pressControl(label) {
    const node = findByLabel(label);
    const touch = { identifier: 0, target: node.tag, timestamp: performance.now() };
    const payload = { ...touch, changedTouches: [touch] };
    dispatchInputEvent(node, 'topTouchStart', { ...payload, touches: [touch] });
    dispatchInputEvent(node, 'topTouchEnd', { ...payload, touches: [] });
  }

  function changeText(label, text) {
    changeCount += 1;
    dispatchInputEvent(findByLabel(label), 'topChange', { text, eventCount: changeCount });
  }

  return {
    uiManager,
    pressControl,
    changeText,
    waitForLabel: (label) => waitForView(createLabelMatcher(label)),
    waitForText: (expectedText) => waitForView(({ text }) => text === expectedText),
    hasAlert: () => Boolean(findNode(rootNodes, ({ role }) => role === 'alert')),
  };
}
