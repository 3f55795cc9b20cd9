/** A change of letter case or of surrounding spaces only corrects the spelling of the unit. */
export function isUnitChanged(delivery, unitLabel) {
  return unitLabel.trim().toLowerCase() !== delivery.unitLabel.trim().toLowerCase();
}

/** A reading stores no unit, so one from before a change of unit cannot name its own. */
export function getReadingUnit({ unitLabel, unitChangedAt }, { takenAt }) {
  return unitChangedAt && takenAt < unitChangedAt ? 'old units' : unitLabel;
}
