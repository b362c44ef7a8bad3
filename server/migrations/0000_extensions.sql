-- Trigram indexes serve the gallery's substring search.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
