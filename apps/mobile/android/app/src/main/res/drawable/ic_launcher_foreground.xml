<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="0.7" android:scaleY="0.7">
        <group android:translateX="-10" android:translateY="4">
            <path android:pathData="M400 186A70 70 0 1 0 540 186A70 70 0 1 0 400 186ZM424 318C424 296 440 282 462 282C500 282 530 306 560 336C588 362 606 384 598 414C596 424 600 431 610 434C716 466 782 548 782 648C782 780 672 884 532 884C404 884 296 802 262 686C304 730 356 752 412 748C494 742 548 680 541 606C536 550 506 516 474 470C444 426 424 372 424 318Z">
                <aapt:attr name="android:fillColor">
                    <gradient android:type="linear" android:startX="460" android:startY="130" android:endX="640" android:endY="880">
                        <item android:color="#FFF8EA" android:offset="0" />
                        <item android:color="#FFE7C2" android:offset="0.55" />
                        <item android:color="#FFC4A8" android:offset="1" />
                    </gradient>
                </aapt:attr>
            </path>
            <group android:rotation="10" android:scaleX="5.6" android:scaleY="5.6" android:translateX="662" android:translateY="654">
                <path android:pathData="M0 10C-6 5 -12 1 -12 -4.5A6.5 6.5 0 0 1 0 -7.5A6.5 6.5 0 0 1 12 -4.5C12 1 6 5 0 10Z">
                    <aapt:attr name="android:fillColor">
                        <gradient android:type="linear" android:startX="0" android:startY="-11" android:endX="0" android:endY="10">
                            <item android:color="#F7709F" android:offset="0" />
                            <item android:color="#DB3F86" android:offset="1" />
                        </gradient>
                    </aapt:attr>
                </path>
            </group>
        </group>
        <path android:fillColor="#FFE7C2" android:pathData="M768 222Q774.4 261.5 814 268Q774.4 274.4 768 314Q761.5 274.4 722 268Q761.5 261.5 768 222ZM262 372Q265.9 396.0 290 400Q265.9 403.9 262 428Q258.0 403.9 234 400Q258.0 396.0 262 372Z" />
    </group>
</vector>
