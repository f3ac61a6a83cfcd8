<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#CCFBF1" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:pathData="M14,20h10a3,3 0,1 0,-3 -3M14,24.5h17a3.5,3.5 0,1 0,-3.5 -3.5M14,29h12a3,3 0,1 1,-3 3"
        android:strokeColor="#0F766E"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>
