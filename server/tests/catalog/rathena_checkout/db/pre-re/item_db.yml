Header:
  Type: ITEM_DB
  Version: 3

Footer:
  Imports:
  - Path: db/pre-re/item_db_test.yml
  - Path: db/re/item_db.yml
    Mode: Renewal
