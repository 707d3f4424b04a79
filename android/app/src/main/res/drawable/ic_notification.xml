<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.5" android:scaleY="1.5">
        <path android:fillColor="#FFFFFF" android:pathData="M38 24H70A14 14 0 0 1 84 38V70A14 14 0 0 1 70 84H64a3 3 0 0 1 -3 -3V74a3 3 0 0 1 3 -3H67a4 4 0 0 0 4 -4V41a4 4 0 0 0 -4 -4H41a4 4 0 0 0 -4 4V67a4 4 0 0 0 4 4H44a3 3 0 0 1 3 3V81a3 3 0 0 1 -3 3H38A14 14 0 0 1 24 70V38A14 14 0 0 1 38 24zM54 47a7 7 0 1 1 0 14a7 7 0 1 1 0 -14z" />
    </group>
</vector>
