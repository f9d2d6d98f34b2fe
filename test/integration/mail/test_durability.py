import signal
from concurrent.futures import ThreadPoolExecutor

from mail.provider import connect_smtp
from testbed.waiting import wait_until
from tests.mail.samples import AUTHOR, build_message

MESSAGE_COUNT = 1000
SENDER_COUNT = 8


def send_until_accepted(mail_host, alias, number):
    """Retry after any failure, as a sending server does. SMTP errors are OSErrors."""

    def send_message():
        with connect_smtp(mail_host.provider.host, mail_host.host.ipv4_address) as client:
            client.sendmail(AUTHOR, [alias], build_message({}, b"%d\r\n" % number))
        return True

    wait_until(send_message, f"message {number} is accepted", ignored_errors=(OSError,))


def restart_postgres(postgres):
    # SIGQUIT is PostgreSQL's immediate shutdown, which needs crash recovery.
    postgres.process.stop(signal.SIGQUIT)
    postgres.process.start()
    postgres.wait_until_ready()


def test_no_accepted_message_is_lost_while_every_part_restarts(mail_host, provider, owner):
    def get_delivered_numbers():
        return {int(delivery.body) for delivery in provider.get_deliveries(owner.destination)}

    def is_complete():
        mail_host.drain_queue()
        return get_delivered_numbers() == set(range(MESSAGE_COUNT))

    restarts = [
        mail_host.restart_forwarder,
        lambda: restart_postgres(mail_host.api.postgres),
        mail_host.restart_postfix,
        mail_host.restart_forwarder,
    ]
    batch_size = MESSAGE_COUNT // len(restarts)
    with ThreadPoolExecutor(SENDER_COUNT) as senders:
        for index, restart in enumerate(restarts):
            numbers = range(index * batch_size, (index + 1) * batch_size)
            sends = [
                senders.submit(send_until_accepted, mail_host, owner.alias, number)
                for number in numbers
            ]
            # The rest of the batch is in flight during the restart.
            sends[batch_size // 4].result()
            restart()
            for send in sends:
                send.result()

    assert wait_until(is_complete, f"all {MESSAGE_COUNT} messages arrive")
