<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="16dp">
    <shape android:shape="rectangle">
        <corners android:radius="24dp" />
        <solid android:color="@color/surface" />
    </shape>
</inset>
