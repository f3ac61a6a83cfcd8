#!/bin/sh
# React Native's Xcode script takes a compiler path, but no flags. See hermesFlags in android/app/build.gradle.
exec "$(dirname "$0")/../../../node_modules/hermes-compiler/hermesc/osx-bin/hermesc" -fstrip-function-names "$@"
