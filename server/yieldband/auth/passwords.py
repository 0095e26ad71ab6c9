from passlib.context import CryptContext

# Plain bcrypt raises on NUL and above 72 bytes; bcrypt_sha256 hashes the password first.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take as long without a hash as with one, so timing does not reveal which accounts exist."""
    return password_context.verify(password, password_hash)
