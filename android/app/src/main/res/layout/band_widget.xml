<?xml version="1.0" encoding="utf-8"?>
<!-- The widget picker shows this layout with its default text. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background"
  android:gravity="center_vertical"
  android:orientation="vertical"
  android:paddingStart="16dp"
  android:paddingTop="12dp"
  android:paddingEnd="16dp"
  android:paddingBottom="8dp">

  <TextView
    android:id="@+id/heading"
    style="@style/WidgetText.Label"
    android:layout_marginBottom="4dp"
    android:text="@string/widget_band_name" />

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_vertical"
    android:minHeight="104dp"
    android:orientation="horizontal">

    <FrameLayout
      android:layout_width="0dp"
      android:layout_height="wrap_content"
      android:layout_weight="1">

      <LinearLayout
        android:id="@+id/entries"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical" />

      <LinearLayout
        android:id="@+id/empty_state"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ImageView
          android:layout_width="44dp"
          android:layout_height="44dp"
          android:layout_marginEnd="12dp"
          android:importantForAccessibility="no"
          android:src="@drawable/logo" />

        <TextView
          android:id="@+id/empty_message"
          style="@style/WidgetText.Message"
          android:text="@string/widget_band_description" />
      </LinearLayout>
    </FrameLayout>

    <ImageView
      android:id="@+id/record_button"
      android:layout_width="52dp"
      android:layout_height="52dp"
      android:layout_marginStart="12dp"
      android:foreground="?android:attr/selectableItemBackgroundBorderless"
      android:src="@drawable/ic_record" />
  </LinearLayout>
</LinearLayout>
