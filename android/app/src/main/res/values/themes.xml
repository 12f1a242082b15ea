<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:windowBackground">@color/background</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>

  <!-- A widget cannot load the app's fonts, so it uses the system's monospaced one. -->
  <style name="WidgetText">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:ellipsize">end</item>
    <item name="android:fontFamily">monospace</item>
    <item name="android:includeFontPadding">false</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/text_muted</item>
    <item name="android:textSize">13sp</item>
  </style>

  <style name="WidgetText.Title">
    <item name="android:textColor">@color/text_primary</item>
    <item name="android:textSize">15sp</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="WidgetText.Label">
    <item name="android:textAllCaps">true</item>
    <item name="android:textSize">11sp</item>
  </style>

  <style name="WidgetText.Message">
    <item name="android:maxLines">4</item>
    <item name="android:textColor">@color/text_primary</item>
  </style>
</resources>
