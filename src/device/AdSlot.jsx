// The AdSlot interface: the banner on Home. It takes `pro`, and draws nothing when that is true.

/** With no ad network plugged in, there is no banner on either tier. */
export function AdSlot() {
  return null;
}
