<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/on_accent">
    <item>
        <shape android:shape="rectangle">
            <corners android:radius="32dp" />
            <solid android:color="@color/accent" />
        </shape>
    </item>
</ripple>
