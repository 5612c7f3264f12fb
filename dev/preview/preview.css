/* A covered screen must keep its layout: FlashList mounts every row when rows measure 0 px. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
