<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
        <path android:fillColor="#FFFFFF" android:pathData="M28 24h31a4 4 0 0 1 4 4v9a4 4 0 0 1-4 4h-31a4 4 0 0 1-4-4v-9a4 4 0 0 1 4-4zM71 24h9a4 4 0 0 1 4 4v31a4 4 0 0 1-4 4h-9a4 4 0 0 1-4-4v-31a4 4 0 0 1 4-4zM49 67h31a4 4 0 0 1 4 4v9a4 4 0 0 1-4 4h-31a4 4 0 0 1-4-4v-9a4 4 0 0 1 4-4zM28 45h9a4 4 0 0 1 4 4v31a4 4 0 0 1-4 4h-9a4 4 0 0 1-4-4v-31a4 4 0 0 1 4-4zM54 48a6 6 0 1 1 0 12a6 6 0 1 1 0-12z" />
    </group>
</vector>
