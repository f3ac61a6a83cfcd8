#!/bin/sh
# Xcode build phase: copies the recordings and fonts from apps/mobile/assets into the app bundle.
set -eu

assets_directory="$SRCROOT/../assets"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

# An incremental build would otherwise keep a recording that has been renamed or deleted.
rm -f "$resources_directory"/*.m4a
cp "$assets_directory"/audio/*.m4a "$assets_directory"/fonts/*.ttf "$resources_directory"
