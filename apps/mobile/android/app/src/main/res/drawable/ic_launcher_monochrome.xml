<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="0.7" android:scaleY="0.7">
        <group android:translateX="-10" android:translateY="4">
            <path android:fillColor="#FFFFFF" android:pathData="M400 186A70 70 0 1 0 540 186A70 70 0 1 0 400 186ZM424 318C424 296 440 282 462 282C500 282 530 306 560 336C588 362 606 384 598 414C596 424 600 431 610 434C716 466 782 548 782 648C782 780 672 884 532 884C404 884 296 802 262 686C304 730 356 752 412 748C494 742 548 680 541 606C536 550 506 516 474 470C444 426 424 372 424 318Z" />
        </group>
        <path android:fillColor="#FFFFFF" android:pathData="M768 222Q774.4 261.5 814 268Q774.4 274.4 768 314Q761.5 274.4 722 268Q761.5 261.5 768 222ZM262 372Q265.9 396.0 290 400Q265.9 403.9 262 428Q258.0 403.9 234 400Q258.0 396.0 262 372Z" />
    </group>
</vector>
