"""One-way digests, stored in place of the credentials that clients send."""

import hashlib
import hmac


def compute_digest(credential: str) -> str:
    return hashlib.sha256(credential.encode()).hexdigest()


def matches_digest(credential: str, digest: str) -> bool:
    return hmac.compare_digest(compute_digest(credential), digest)
