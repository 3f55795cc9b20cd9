/*
 * On a phone, a screen below the top one keeps its layout. In a browser the navigator removes it
 * from the layout, so its list would measure each row as 0 high and render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
