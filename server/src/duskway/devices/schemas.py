from duskway.schemas import ApiModel


class DeviceRegistration(ApiModel):
    token: str
