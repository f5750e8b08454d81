"""A stall site that serves RO as `fluxcp` and RoZ as `item_deal`."""
