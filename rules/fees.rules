      // Faculty, mentors included, read nothing about fees.
      match /feeDues/{dueId} {
        allow read: if isAdmin() || isFamilyOf(resource.data.studentId);
      }

      match /feePayments/{paymentId} {
        allow read: if isAdmin() || isFamilyOf(resource.data.studentId);
      }

      match /paymentClaims/{claimId} {
        allow read: if isAdmin() || isFamilyOf(resource.data.studentId);
      }

      match /feeHeads/{feeHeadId} {
        allow read: if isAdmin();
      }

      match /yearRevenues/{academicYear} {
        allow read: if isAdmin();
      }

      match /programmeRevenues/{revenueId} {
        allow read: if isAdmin();
      }

      match /dayBooks/{date} {
        allow read: if isAdmin();
      }

