"""Reads the classic (pre-renewal) database of an rAthena checkout."""
