Feature: Assistant

  Scenario: Assistant answer
    Given a notice about water maintenance on a given date is published
    When a tenant asks "When is the water shut off?"
    Then the answer states the date
    And the answer cites the notice, which its chip opens
