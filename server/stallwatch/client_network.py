from ipaddress import IPv6Address, ip_address, ip_network


def get_client_network(client_address: str) -> str:
    """Return what counts as one client: an IPv4 address, or the /64 of an IPv6 address."""
    try:
        address = ip_address(client_address)
    except ValueError:  # A trusted proxy can forward any text.
        return client_address
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address.packed, 64), strict=False))
    return str(address)
