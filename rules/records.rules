      match /courses/{courseId}/studentRecords/{studentId} {
        allow read: if isAdmin() || isFacultyOf(courseId);
        allow get: if isFamilyOf(studentId);
      }

