<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true"
    android:orientation="vertical">

    <TextClock
        android:id="@+id/unlock_clock"
        android:layout_width="match_parent"
        android:layout_height="140dp"
        android:layout_marginHorizontal="24dp"
        android:layout_marginTop="48dp"
        android:autoSizeMaxTextSize="116sp"
        android:autoSizeTextType="uniform"
        android:format12Hour="h:mm"
        android:format24Hour="HH:mm"
        android:gravity="center"
        android:maxLines="1"
        android:textColor="@color/on_night_sky" />

    <TextView
        android:id="@+id/unlock_message"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginHorizontal="24dp"
        android:gravity="center"
        android:text="@string/unlock_message"
        android:textColor="@color/on_night_sky"
        android:textSize="20sp" />

    <ImageView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:importantForAccessibility="no"
        android:scaleType="centerInside"
        android:src="@drawable/splash_sun" />

    <Button
        android:id="@+id/unlock_button"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_margin="24dp"
        android:background="@drawable/accent_button"
        android:minHeight="64dp"
        android:text="@string/unlock_button"
        android:textAllCaps="false"
        android:textColor="@color/on_accent"
        android:textSize="20sp" />
</LinearLayout>
