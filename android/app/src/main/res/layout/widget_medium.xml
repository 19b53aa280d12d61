<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_steps_background"
  android:baselineAligned="false"
  android:gravity="center_vertical"
  android:orientation="horizontal"
  android:padding="16dp">

  <include
    layout="@layout/widget_ring"
    android:layout_width="126dp"
    android:layout_height="match_parent"
    android:layout_marginEnd="18dp" />

  <TextView
    android:id="@+id/empty_message"
    style="@style/WidgetLabel"
    android:maxLines="4"
    android:text="@string/widget_empty_message" />

  <LinearLayout
    android:id="@+id/details"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:visibility="gone">

    <RelativeLayout android:id="@+id/steps_row" style="@style/WidgetRow">
      <TextView
        android:id="@+id/steps_value"
        style="@style/WidgetValue"
        android:layout_alignParentEnd="true" />
      <TextView
        style="@style/WidgetLabel"
        android:layout_alignParentStart="true"
        android:layout_toStartOf="@id/steps_value"
        android:text="@string/widget_steps" />
      <ProgressBar
        android:id="@+id/steps_bar"
        style="@style/WidgetBar"
        android:layout_below="@id/steps_value"
        android:progressDrawable="@drawable/widget_steps_bar" />
    </RelativeLayout>

    <RelativeLayout android:id="@+id/eaten_row" style="@style/WidgetRow">
      <TextView
        android:id="@+id/eaten_value"
        style="@style/WidgetValue"
        android:layout_alignParentEnd="true" />
      <TextView
        style="@style/WidgetLabel"
        android:layout_alignParentStart="true"
        android:layout_toStartOf="@id/eaten_value"
        android:text="@string/widget_eaten" />
      <ProgressBar
        android:id="@+id/eaten_bar"
        style="@style/WidgetBar"
        android:layout_below="@id/eaten_value"
        android:progressDrawable="@drawable/widget_food_bar" />
    </RelativeLayout>

    <RelativeLayout android:id="@+id/week_row" style="@style/WidgetRow">
      <TextView
        android:id="@+id/week_value"
        style="@style/WidgetValue"
        android:layout_alignParentEnd="true" />
      <TextView
        style="@style/WidgetLabel"
        android:layout_alignParentStart="true"
        android:layout_toStartOf="@id/week_value"
        android:text="@string/widget_week" />
      <ProgressBar
        android:id="@+id/week_bar"
        style="@style/WidgetBar"
        android:layout_below="@id/week_value"
        android:progressDrawable="@drawable/widget_steps_bar" />
    </RelativeLayout>

    <TextView
      android:id="@+id/streak"
      style="@style/WidgetValue"
      android:background="@drawable/widget_streak_background"
      android:drawableStart="@drawable/ic_streak"
      android:drawablePadding="5dp"
      android:paddingStart="10dp"
      android:paddingTop="4dp"
      android:paddingEnd="10dp"
      android:paddingBottom="4dp"
      android:textColor="@color/food"
      android:textSize="12sp" />
  </LinearLayout>
</LinearLayout>
