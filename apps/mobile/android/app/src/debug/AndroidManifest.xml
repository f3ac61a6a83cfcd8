<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Debug builds load the JavaScript bundle from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
