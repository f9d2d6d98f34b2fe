from tests.mail.fixtures import mail_environment, relay, subscriber

__all__ = ["mail_environment", "relay", "subscriber"]
