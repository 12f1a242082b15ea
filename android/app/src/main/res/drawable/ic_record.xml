<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path
    android:fillColor="@color/accent"
    android:pathData="M0,24a24,24 0,0 1,48 0a24,24 0,0 1,-48 0z" />
  <path
    android:fillColor="@color/text_on_accent"
    android:pathData="M20.5,16a3.5,3.5 0,0 1,7 0v7a3.5,3.5 0,0 1,-7 0z" />
  <path
    android:pathData="M17,23a7,7 0,0 0,14 0M24,30v5"
    android:strokeColor="@color/text_on_accent"
    android:strokeWidth="2" />
</vector>
