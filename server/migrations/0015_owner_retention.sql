-- A record that a client created on its own stays when it loses its last unit, so its id stays valid.
ALTER TABLE owners ADD COLUMN is_retained boolean NOT NULL DEFAULT false;
