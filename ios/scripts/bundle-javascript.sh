#!/bin/bash
# The Xcode build phase that embeds the bundle of index.js. A debug build loads dev/index.js from Metro instead.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi
PROJECT_ROOT=$(dirname "$SRCROOT")
export PROJECT_ROOT
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_ROOT/scripts/expo/releaseCli.mjs"
export BUNDLE_COMMAND=export:embed
# With a source map, hermesc leaves debug information out of the bytecode, as it does for Gradle.
export SOURCEMAP_FILE="$PROJECT_ROOT/build/main.jsbundle.map"
mkdir -p "$PROJECT_ROOT/build"

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
