ALTER TABLE tour_stops ADD COLUMN question text CHECK (char_length(question) BETWEEN 1 AND 2000);
