<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_calm_now"
        android:shortcutId="calm_now"
        android:shortcutShortLabel="@string/shortcut_calm_now">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="linden://calm-now"
            android:targetClass="app.linden.mobile.ShortcutActivity"
            android:targetPackage="app.linden.mobile" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_help_now"
        android:shortcutId="help_now"
        android:shortcutShortLabel="@string/shortcut_help_now">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="linden://help-now"
            android:targetClass="app.linden.mobile.ShortcutActivity"
            android:targetPackage="app.linden.mobile" />
    </shortcut>
</shortcuts>
