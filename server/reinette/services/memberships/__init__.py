"""Plans, memberships and member discounts."""
