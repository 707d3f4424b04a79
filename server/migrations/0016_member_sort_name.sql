-- A lowercase copy of the user's name, so that member lists sort and search without joining `users`.
ALTER TABLE memberships ADD COLUMN sort_name text NOT NULL DEFAULT '';
UPDATE memberships SET sort_name = lower(name) FROM users WHERE users.id = user_id;
CREATE INDEX ON memberships (building_id, sort_name, user_id) WHERE status = 'approved';

CREATE FUNCTION set_sort_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.sort_name := (SELECT lower(name) FROM users WHERE id = NEW.user_id);
    RETURN NEW;
END
$$;
CREATE TRIGGER membership_copies_name BEFORE INSERT ON memberships
    FOR EACH ROW EXECUTE FUNCTION set_sort_name();

CREATE FUNCTION update_sort_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE memberships SET sort_name = lower(NEW.name) WHERE user_id = NEW.id;
    RETURN NULL;
END
$$;
CREATE TRIGGER rename_updates_memberships AFTER UPDATE OF name ON users
    FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION update_sort_names();
