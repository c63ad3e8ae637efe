/*
 * On a phone, an unfocused screen keeps its layout and cannot take focus. These
 * rules give expo-router's web navigators the same behaviour.
 */

/* The stack sets `display: none`, under which FlashList measures every row as 0 high. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Tabs are only stacked by z-index, so the keyboard could still reach them. */
[style*="z-index: -1"] > [aria-hidden="true"] {
  visibility: hidden;
}
