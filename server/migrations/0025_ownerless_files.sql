create index on files (uploaded_by) include (byte_count) where owner_id is null;
