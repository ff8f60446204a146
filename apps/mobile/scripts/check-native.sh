#!/usr/bin/env bash
# Checks the native projects as far as is possible without Xcode or the Android SDK.
# Needs xmllint and ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

echo 'Well-formed XML'
git ls-files -z --cached --others --exclude-standard android ios |
  grep -zE '\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$' |
  xargs -0 xmllint --noout --nonet

echo 'Kotlin lint'
ktlint --relative 'android/app/src/**/*.kt'

echo 'Codegen'
react-native codegen --platform all --outputPath build/codegen >/dev/null

echo 'Autolinking, Swift syntax and references'
node --test --test-reporter spec scripts/native-checks/*.check.mjs
