import httpx

from testbed.waiting import wait_until


def test_rate_limit_holds_across_api_processes(api, device):
    def submit_receipt(port):
        body = {"store": "app_store", "receipt": "invalid"}
        url = f"http://127.0.0.1:{port}/entitlement"
        with api.host.enter_network():
            return httpx.post(url, headers=device.headers, json=body, trust_env=False, timeout=60)

    def exhaust_first_and_try_second():
        wait_until(lambda: submit_receipt(8000).status_code == 429, "the limit is hit", interval=0)
        return submit_receipt(8001).status_code

    # The limit's window can end between the two requests, but not on both attempts.
    assert 429 in [exhaust_first_and_try_second() for _ in range(2)]
