// Schema 2: cancelled receipts stay on record, and the last number issued is known.

function moveMoney(allocation, change) {
  return `
  UPDATE FeeMonth SET paid = paid + ${change} WHERE id = ${allocation}.feeMonthId;
  UPDATE Payment SET spare = spare - ${change} WHERE id = ${allocation}.paymentId;`;
}

export const PAYMENTS_SQL = `
DROP TRIGGER Payment_redated;
DROP TRIGGER Allocation_added;
DROP TRIGGER Allocation_changed;
DROP TRIGGER Allocation_removed;
DROP INDEX Payment_by_date;
ALTER TABLE Payment DROP COLUMN ownMonth;
CREATE INDEX Payment_by_date ON Payment (date, receiptNo, amount);
CREATE TRIGGER Allocation_added AFTER INSERT ON Allocation BEGIN ${moveMoney('new', 'new.amount')}
END;
CREATE TRIGGER Allocation_changed AFTER UPDATE OF amount ON Allocation BEGIN ${moveMoney('new', '(new.amount - old.amount)')}
END;
CREATE TRIGGER Allocation_removed AFTER DELETE ON Allocation BEGIN ${moveMoney('old', '(-old.amount)')}
END;

ALTER TABLE Receipt ADD COLUMN transactionNo TEXT;
ALTER TABLE Receipt ADD COLUMN waivedDueIds TEXT; -- JSON: the dues waived with the payment
CREATE INDEX Receipt_by_transaction ON Receipt (transactionNo) WHERE transactionNo IS NOT NULL;
CREATE INDEX Payment_not_cash ON Payment (id, method) WHERE method != 'cash';

-- A payment that was deleted, alone or with its student. It counts in no total.
CREATE TABLE CancelledPayment (
  id INTEGER PRIMARY KEY,
  uuid TEXT, -- the payment's, where it is known
  receiptNo INTEGER NOT NULL,
  studentId INTEGER REFERENCES Student ON DELETE SET NULL,
  studentName TEXT NOT NULL,
  amount INTEGER NOT NULL,
  method TEXT NOT NULL CHECK (method IN ('cash', 'wallet_a', 'wallet_b', 'bank')),
  date TEXT NOT NULL,
  cancelledOn TEXT NOT NULL,
  reason TEXT,
  replacedBy INTEGER -- the receipt that corrected it
) STRICT;
CREATE INDEX CancelledPayment_by_date ON CancelledPayment (date);
CREATE INDEX CancelledPayment_by_student ON CancelledPayment (studentId);
INSERT INTO CancelledPayment
  (receiptNo, studentId, studentName, amount, method, date, cancelledOn, reason)
SELECT details ->> '$.receiptNo', s.id, s.name, details ->> '$.before',
  details ->> '$.money.method', details ->> '$.money.date', c.date, c.reason
FROM Correction c JOIN Student s ON s.id = c.studentId WHERE kind = 'paymentDeleted' ORDER BY c.id;

ALTER TABLE Academy ADD COLUMN lastIssuedNo INTEGER NOT NULL DEFAULT 0;
UPDATE Academy SET lastIssuedNo = max(
  (SELECT coalesce(max(receiptNo), 0) FROM Receipt),
  (SELECT coalesce(max(receiptNo), 0) FROM CancelledPayment));`;
