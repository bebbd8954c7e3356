<!-- The paths of src/ui/logoPaths.ts. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="-12" android:translateY="-14">
        <path
            android:pathData="M39 23H61A21 21 0 0 1 82 44V51A21 21 0 0 1 61 72H45L31.6 81.6C29.9 82.8 27.7 81.5 27.9 79.4L28.7 69.3A21 21 0 0 1 18 51V44A21 21 0 0 1 39 23Z M28 44H36L42.5 59L50 36L57.5 59L64 44H72"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5.5" />
    </group>
</vector>
