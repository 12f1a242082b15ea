<?xml version="1.0" encoding="utf-8"?>
<!-- The widget picker shows this layout with its default text. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/dark_widget_background"
  android:orientation="vertical"
  android:padding="16dp">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_marginBottom="12dp"
    android:layout_weight="1"
    android:orientation="horizontal">

    <ImageView
      android:id="@+id/cover"
      android:layout_width="0dp"
      android:layout_height="match_parent"
      android:layout_weight="1"
      android:importantForAccessibility="no"
      android:scaleType="fitStart"
      android:src="@drawable/logo" />

    <ImageView
      android:id="@+id/action_icon"
      android:layout_width="40dp"
      android:layout_height="40dp"
      android:layout_marginStart="12dp"
      android:importantForAccessibility="no"
      android:src="@drawable/ic_play" />
  </LinearLayout>

  <TextView
    android:id="@+id/title"
    style="@style/WidgetText.Title"
    android:text="@string/app_name"
    android:textColor="@color/dark_text_primary" />

  <TextView
    android:id="@+id/detail"
    style="@style/WidgetText"
    android:layout_marginTop="2dp"
    android:text="@string/widget_album_name"
    android:textColor="@color/dark_text_muted" />
</LinearLayout>
