name: Native build

on: workflow_dispatch

permissions:
  contents: read

defaults:
  run:
    shell: bash

env:
  LINDEN_BUILD_NUMBER: ${{ github.run_number }}

jobs:
  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - run: npm ci

      - name: Build a release APK, signed with a throwaway key
        working-directory: apps/mobile/android
        env:
          LINDEN_KEYSTORE_PATH: ${{ runner.temp }}/throwaway.keystore
          LINDEN_KEY_ALIAS: throwaway
        run: |
          password=$(openssl rand -hex 16)
          export JAVA_HOME="$JAVA_HOME_17_X64"
          export LINDEN_KEYSTORE_PASSWORD="$password" LINDEN_KEY_PASSWORD="$password"
          "$JAVA_HOME/bin/keytool" -genkeypair -keyalg RSA -keysize 2048 -validity 365 \
            -dname 'CN=Linden test build' -alias "$LINDEN_KEY_ALIAS" \
            -keystore "$LINDEN_KEYSTORE_PATH" -storepass:env LINDEN_KEYSTORE_PASSWORD
          # Two of the four architectures, to fit the runner's disk.
          ./gradlew assembleRelease --no-daemon -PreactNativeArchitectures=arm64-v8a,x86_64
          cp app/build/outputs/apk/release/app-release.apk "$RUNNER_TEMP/linden.apk"

      - name: Check the APK's permissions against the privacy page
        run: |
          JAVA_HOME="$JAVA_HOME_17_X64" "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" \
            manifest permissions "$RUNNER_TEMP/linden.apk" |
            npx tsx tools/native/checkApkPermissions.ts

      - uses: actions/upload-artifact@v6
        with:
          name: linden-android
          path: ${{ runner.temp }}/linden.apk
          if-no-files-found: error

  ios:
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - run: npm ci
      - run: pod install
        working-directory: apps/mobile/ios

      - name: Build a release app for the simulator
        working-directory: apps/mobile/ios
        run: |
          xcodebuild build -quiet -workspace Linden.xcworkspace -scheme Linden \
            -configuration Release -destination 'generic/platform=iOS Simulator' \
            -derivedDataPath "$RUNNER_TEMP/DerivedData" \
            CODE_SIGNING_ALLOWED=NO CURRENT_PROJECT_VERSION="$LINDEN_BUILD_NUMBER"
          # An artifact loses file modes, which this archive keeps.
          ditto -c -k --keepParent \
            "$RUNNER_TEMP/DerivedData/Build/Products/Release-iphonesimulator/Linden.app" \
            "$RUNNER_TEMP/Linden.app.zip"

      - uses: actions/upload-artifact@v6
        with:
          name: linden-ios-simulator
          path: ${{ runner.temp }}/Linden.app.zip
          if-no-files-found: error
