from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def send_in_parallel(requests):
    """Start every request function at the same moment, and return the number of responses by status code."""
    barrier = Barrier(len(requests))

    def send_request(request):
        barrier.wait()
        return request().status_code

    with ThreadPoolExecutor(len(requests)) as executor:
        return Counter(executor.map(send_request, requests))
