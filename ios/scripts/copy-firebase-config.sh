#!/bin/bash
# Xcode build phase. The file is optional, and Copy Bundle Resources fails on a missing one.
set -e

source_path="$SRCROOT/Tilia/GoogleService-Info.plist"
bundled_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [[ -f "$source_path" ]]; then
  # Unlike cp, this drops the extended attributes of a download, which can fail code signing.
  cat "$source_path" >"$bundled_path"
else
  rm -f "$bundled_path"
fi
