// Schema 2: what a due remembers, so that a change to it can be undone.

const DUE = 'feeMonthId INTEGER NOT NULL REFERENCES FeeMonth ON DELETE CASCADE';

export const FEES_SQL = `
-- Set once a part of the due has been waived. Like "edited", it stops the due being repriced.
ALTER TABLE FeeMonth ADD COLUMN lowered INTEGER NOT NULL DEFAULT 0;
ALTER TABLE FeeMonth ADD COLUMN waivedByLeaving INTEGER NOT NULL DEFAULT 0;

-- What a due gave up of each payment when it was lowered or waived.
CREATE TABLE ReleasedMoney (
  ${DUE},
  paymentId INTEGER NOT NULL REFERENCES Payment ON DELETE CASCADE,
  amount INTEGER NOT NULL CHECK (amount > 0),
  PRIMARY KEY (feeMonthId, paymentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX ReleasedMoney_by_payment ON ReleasedMoney (paymentId);

-- A waiver that lowered a due's amount: by one class's part or, with no class, across its parts.
CREATE TABLE PartialWaiver (
  id INTEGER PRIMARY KEY,
  ${DUE},
  classId INTEGER REFERENCES ClassGroup,
  amount INTEGER NOT NULL CHECK (amount > 0)
) STRICT;
CREATE INDEX PartialWaiver_by_due ON PartialWaiver (feeMonthId);

-- The day on which billing last caught up, which may be a day before lastUsedOn.
ALTER TABLE Academy ADD COLUMN billedOn TEXT;
-- The day that the phone's clock had reached before it was set back.
ALTER TABLE Academy ADD COLUMN clockSetBackFrom TEXT;
UPDATE Academy SET clockSetBackFrom = (
  SELECT max(month) || '-01' FROM FeeMonth WHERE month > substr(Academy.lastUsedOn, 1, 7));`;
