import { Page } from '@/components/ui';
export function HardMomentsScreen() {
  return <Page>{null}</Page>;
}
export function NightsScreen() {
  return <Page>{null}</Page>;
}
export function ReadingsScreen() {
  return <Page>{null}</Page>;
}
export function WhatHelpsScreen() {
  return <Page>{null}</Page>;
}
export function HomeSuggestion() {
  return null;
}
