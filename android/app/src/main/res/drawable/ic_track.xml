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
    android:pathData="M12,21h3v6h-3zM17.25,17h3v14h-3zM22.5,13h3v22h-3zM27.75,18h3v12h-3zM33,21h3v6h-3z" />
</vector>
