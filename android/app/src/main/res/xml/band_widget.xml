<?xml version="1.0" encoding="utf-8"?>
<!-- Its "5 min ago" advances every 30 minutes, the shortest period that Android allows. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/widget_band_description"
  android:initialLayout="@layout/open_app_widget"
  android:minWidth="250dp"
  android:minHeight="110dp"
  android:previewLayout="@layout/band_widget"
  android:resizeMode="horizontal|vertical"
  android:targetCellWidth="4"
  android:targetCellHeight="2"
  android:updatePeriodMillis="1800000"
  android:widgetCategory="home_screen" />
