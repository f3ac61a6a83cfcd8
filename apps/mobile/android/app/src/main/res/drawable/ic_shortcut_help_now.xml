<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#FFEDD5" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:pathData="M13,24a11,11 0,1 0,22 0a11,11 0,1 0,-22 0zM19,24a5,5 0,1 0,10 0a5,5 0,1 0,-10 0zM16.5,16.5l4,4M31.5,16.5l-4,4M16.5,31.5l4,-4M31.5,31.5l-4,-4"
        android:strokeColor="#C2410C"
        android:strokeWidth="2" />
</vector>
