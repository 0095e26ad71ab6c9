INSERT INTO sync_progress (id) VALUES (1);
--> statement-breakpoint
INSERT INTO sync_state_counts VALUES ('pending', 0), ('synced', 0), ('error', 0);
--> statement-breakpoint
-- Inserting into this view adds its differences to both totals tables.
CREATE VIEW total_differences (session_id, worker_id, entry_count, quantity) AS
SELECT NULL, NULL, NULL, NULL WHERE 0;
--> statement-breakpoint
CREATE TRIGGER total_differences_insert INSTEAD OF INSERT ON total_differences BEGIN
  INSERT INTO session_totals (session_id, entry_count, quantity)
  VALUES (NEW.session_id, NEW.entry_count, NEW.quantity)
  ON CONFLICT (session_id) DO UPDATE
  SET entry_count = entry_count + excluded.entry_count, quantity = quantity + excluded.quantity;
  INSERT INTO worker_totals (session_id, worker_id, entry_count, quantity)
  VALUES (NEW.session_id, NEW.worker_id, NEW.entry_count, NEW.quantity)
  ON CONFLICT (session_id, worker_id) DO UPDATE
  SET entry_count = entry_count + excluded.entry_count, quantity = quantity + excluded.quantity;
END;
--> statement-breakpoint
CREATE TRIGGER yield_entries_insert AFTER INSERT ON yield_entries BEGIN
  INSERT INTO total_differences
  SELECT NEW.session_id, NEW.worker_id, 1, NEW.quantity WHERE NEW.status = 'active';
  UPDATE sync_state_counts SET entry_count = entry_count + 1 WHERE sync_state = NEW.sync_state;
END;
--> statement-breakpoint
CREATE TRIGGER yield_entries_update_totals
AFTER UPDATE OF session_id, worker_id, quantity, status ON yield_entries BEGIN
  INSERT INTO total_differences
  SELECT OLD.session_id, OLD.worker_id, -1, -OLD.quantity WHERE OLD.status = 'active';
  INSERT INTO total_differences
  SELECT NEW.session_id, NEW.worker_id, 1, NEW.quantity WHERE NEW.status = 'active';
END;
--> statement-breakpoint
CREATE TRIGGER yield_entries_update_sync_state AFTER UPDATE OF sync_state ON yield_entries BEGIN
  UPDATE sync_state_counts SET entry_count = entry_count - 1 WHERE sync_state = OLD.sync_state;
  UPDATE sync_state_counts SET entry_count = entry_count + 1 WHERE sync_state = NEW.sync_state;
END;
--> statement-breakpoint
CREATE TRIGGER yield_entries_delete AFTER DELETE ON yield_entries BEGIN
  INSERT INTO total_differences
  SELECT OLD.session_id, OLD.worker_id, -1, -OLD.quantity WHERE OLD.status = 'active';
  UPDATE sync_state_counts SET entry_count = entry_count - 1 WHERE sync_state = OLD.sync_state;
END;
