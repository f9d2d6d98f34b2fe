from typing import Annotated

from pydantic import AnyUrl, PositiveInt, UrlConstraints

from duskway.settings import (
    BaseUrl,
    DatabaseSettings,
    DomainName,
    Port,
    RotatingSecrets,
    StrongSecret,
)

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp"], host_required=True)]


class KeySettings(DatabaseSettings):
    encryption_keys: RotatingSecrets
    hash_secret: StrongSecret


class MailSettings(KeySettings):
    alias_domain: DomainName
    smtp_relay_url: SmtpUrl


class NoticeSettings(MailSettings):
    public_url: BaseUrl


class ForwarderSettings(MailSettings):
    smtp_port: Port = 2525
    mail_policy_port: Port = 10040
    mail_metrics_port: Port = 9125
    mail_forwards_per_hour: PositiveInt = 1000
    mail_replies_per_hour: PositiveInt = 100
