#!/bin/sh
# An Xcode build phase. It edits the Info.plist of the built app, never the one in the repository.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$("$NODE_BINARY" --print 'require(process.argv[1]).version' "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$version" "$info_plist"

# Metro serves the debug bundle over HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
fi
