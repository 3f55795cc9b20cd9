/** A change of letter case or of surrounding spaces only corrects the spelling of the unit. */
export function isUnitChanged(delivery, unitLabel) {
  return unitLabel.trim().toLowerCase() !== delivery.unitLabel.trim().toLowerCase();
}
