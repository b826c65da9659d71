"""HTTP and WebSocket endpoints. The `router` of each module is registered automatically."""
