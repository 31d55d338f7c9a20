      match /evidencePacks/{packId} {
        allow read: if isAdmin() || isFacultyOf(resource.data.courseId);
      }

      match /outcomeSurveys/{surveyId} {
        allow read: if isAdmin();
      }

      match /yearlyFigures/{scopeId} {
        allow read: if isAdmin();
      }

      match /facultyTables/{tableId} {
        allow get: if isAdmin();
      }

