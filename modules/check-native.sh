#!/usr/bin/env bash
# Checks what can be checked without the platform SDKs. Needs swiftc, swift and ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

for tool in swiftc swift ktlint; do
  command -v "$tool" >/dev/null || { echo "check:native needs $tool on PATH." >&2; exit 1; }
done

swiftc -frontend -parse -swift-version 5 modules/*/ios/*.swift
swift format lint --strict modules/*/ios/*.swift
ktlint --relative 'modules/**/*.kt'

# Prebuild writes ios/ and android/ and edits package.json, so it runs on a copy.
repository_root=$PWD
project_directory=$(mktemp -d)
trap 'rm -rf "$project_directory"' EXIT
cp -R package.json app.config.ts assets modules "$project_directory"
ln -s "$repository_root/node_modules" "$project_directory/node_modules"
cd "$project_directory"

unset APP_VARIANT
export CI=1 EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 EXPO_PUBLIC_API_URL=https://api.example
npx expo prebuild --no-install
node --import tsx --test "$repository_root/modules/check-prebuild.ts"
