-- Null for a category whose pins show the topic's icon.
ALTER TABLE categories ADD icon text;
